import { Image, View } from 'react-native';
import { brand } from '@/constants/theme';
import { useEmployeePhoto } from '@/hooks/people/usePhotos';
import { Text } from './Text';

interface Props {
  name: string;
  photo?: string;
  size?: number;
  /** The colour of a ring around it. */
  ring?: string;
  /** Names the picture, and so the button around it. Without one it is decoration. */
  label?: string;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // The joiner keeps two Arabic initials from fusing into a word.
  return words.map((word) => [...word][0]?.toUpperCase()).join('\u200c');
}

function Disc({ name, photo, size = 40, ring, label }: Props) {
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: ring ? 2 : 0,
        borderColor: ring,
        backgroundColor: brand.signIn,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
      }}
    >
      {photo ? (
        <Image source={{ uri: photo }} style={{ width: size, height: size }} />
      ) : (
        <Text
          variant="strong"
          color={brand.white}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

function EmployeeDisc({ employeeId, ...props }: Props & { employeeId: string }) {
  return <Disc {...props} photo={useEmployeePhoto(employeeId)} />;
}

/** With an `employeeId`, shows that person's photo to those who may see it. */
export function Avatar({ employeeId, ...props }: Props & { employeeId?: string | null }) {
  return employeeId ? <EmployeeDisc {...props} employeeId={employeeId} /> : <Disc {...props} />;
}

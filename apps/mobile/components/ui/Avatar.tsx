import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { brand, gradients, radius } from '@/constants/theme';
import { useEmployeePhoto } from '@/hooks/people/usePhotos';
import { usePaperLabel } from './Text';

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

const tileColors = Object.values(gradients).map(([color]) => color);

/** The same name always gets the same colour. */
function colorOf(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return tileColors[sum % tileColors.length];
}

function Disc({ name, photo, size = 40, ring, label }: Props) {
  const font = usePaperLabel('strong');
  const inner = { size: ring ? size - 4 : size, style: { backgroundColor: colorOf(name) } };
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.ring, { width: size, height: size, backgroundColor: ring }]}
    >
      {photo ? (
        <PaperAvatar.Image {...inner} source={{ uri: photo }} />
      ) : (
        <PaperAvatar.Text
          {...inner}
          label={initialsOf(name)}
          color={brand.white}
          maxFontSizeMultiplier={1}
          labelStyle={[
            font,
            { fontSize: size * 0.38, lineHeight: size * 0.6, textAlign: 'center' },
          ]}
        />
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

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

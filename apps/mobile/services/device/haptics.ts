import * as Haptics from 'expo-haptics';

export const tapFeedback = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

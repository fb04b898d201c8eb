import * as Haptics from 'expo-haptics';

// A phone without a motor rejects, and a missed tick is not worth reporting.
const play = (effect: () => Promise<void>) => () => void Promise.allSettled([effect()]);

export const haptics = {
  tick: play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: play(() => Haptics.selectionAsync()),
  success: play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};

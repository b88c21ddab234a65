/** In browsers a Pressable takes the space bar only when its role is button. */
export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown(event: { key: string; preventDefault: () => void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

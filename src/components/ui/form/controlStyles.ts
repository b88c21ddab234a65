import { Platform } from 'react-native';
import { makeStyles, MIN_TARGET, radius, space } from '../theme';
import { faces, typeStyle } from '../typography';

export const useControlStyles = makeStyles((colors) => ({
  box: {
    ...typeStyle(faces.body),
    minHeight: MIN_TARGET + space.xs,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  multiline: { minHeight: 128, paddingVertical: space.md, textAlignVertical: 'top' },
  // A phone's box grows by itself. A browser that lacks `fieldSizing` shows two lines and scrolls.
  growing: {
    paddingVertical: space.md,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  taller: { minHeight: 240 },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));

import type { IllustrationColors } from '@/constants/theme';

export type DrawingProps = { colors: IllustrationColors };

import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactNode } from 'react';
import type { ForegroundColor } from '../../shared/theme/colors';
import { Icon } from '../../shared/ui/Icon';

export const MOODS = [1, 2, 3, 4, 5];

const FACES = [
  FaceSlightlyFrowning,
  FaceExpressionless,
  FaceNeutral,
  FaceSlightlySmiling,
  FaceGrinning,
];

type MoodFaceProps = { mood: number; size: number; color?: ForegroundColor };

export const MoodFace = ({
  mood,
  size,
  color = 'ink',
}: MoodFaceProps): ReactNode => (
  <Icon icon={FACES[mood - 1] ?? FaceNeutral} size={size} color={color} />
);

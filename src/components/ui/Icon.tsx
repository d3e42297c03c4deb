import { useServices } from '../../context/ServicesContext';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { useThemeColors } from '../../theme/useThemeColors';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

export function Icon({ name, size = 22, tone = 'ink' }: IconProps) {
  const { IconGlyph } = useServices();
  return <IconGlyph name={name} size={size} color={useThemeColors()[tone]} />;
}

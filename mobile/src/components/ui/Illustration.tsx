import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Area } from '@/theme/palettes';
import { getTint, useToneColor } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const WIDTH = 160;
const HEIGHT = 104;

/** An icon inside a rising sun, which echoes the logo. */
export function Illustration({ icon, area }: { icon: IconName; area: Area }) {
  const color = useToneColor(area);
  const stroke = { strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <Column align="center" style={styles.frame} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d="M51 86a37 37 0 1 1 58 0z" fill={getTint(area, 'fill')} />
        <Path
          d="M80 6v10M44 18l6 8M116 18l-6 8M24 50l10 2M136 50l-10 2M52 99h32M94 99h14"
          stroke={getTint(area, 'border')}
          {...stroke}
        />
        <Path d="M28 88h104" stroke={color} {...stroke} />
        <Circle cx={16} cy={88} r={2} fill={color} />
        <Circle cx={144} cy={88} r={2} fill={color} />
      </Svg>
      <Icon name={icon} size="xl" tone={area} />
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { width: WIDTH, height: HEIGHT, paddingTop: 42 } });

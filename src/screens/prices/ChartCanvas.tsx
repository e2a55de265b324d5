import {Canvas, Circle, Group, Line, Path, vec} from '@shopify/react-native-skia';
import {useTheme} from '../../theme';
import {CHART_HEIGHT, SERIES, type ChartLayout, type ChartWeek} from './chartLayout';

interface Props {
  weeks: ChartWeek[];
  layout: ChartLayout;
  width: number;
  selected: number;
}

// The average goes on top, for weeks whose three prices are the same.
const [LOWEST, AVERAGE, HIGHEST] = SERIES;
const BACK_TO_FRONT = [LOWEST, HIGHEST, AVERAGE];

export const ChartCanvas = ({weeks, layout, width, selected}: Props) => {
  const {colors} = useTheme();
  const {ticks, xOf, yOf, lineOf, band} = layout;
  const selectedStat = weeks[selected]?.stat;
  return (
    <Canvas style={{width, height: CHART_HEIGHT}}>
      <Path path={band} color={colors.accent} opacity={0.1} />
      {ticks.map(yOf).map(y => (
        <Line key={y} p1={vec(0, y)} p2={vec(width, y)} color={colors.border} strokeWidth={1} />
      ))}
      <Line
        p1={vec(xOf(selected), 0)}
        p2={vec(xOf(selected), CHART_HEIGHT)}
        color={colors.outline}
        strokeWidth={1}
      />
      {BACK_TO_FRONT.map(({key, color}) => (
        <Group key={key} color={colors[color]}>
          <Path
            path={lineOf(key)}
            style="stroke"
            strokeWidth={key === 'avg' ? 3 : 2}
            strokeJoin="round"
          />
          {weeks.map(
            ({start, stat}, index) =>
              stat && <Circle key={start} cx={xOf(index)} cy={yOf(stat[key])} r={3} />,
          )}
          {selectedStat && (
            <Group transform={[{translateX: xOf(selected)}, {translateY: yOf(selectedStat[key])}]}>
              <Circle cx={0} cy={0} r={6} />
              <Circle cx={0} cy={0} r={3} color={colors.surface} />
            </Group>
          )}
        </Group>
      ))}
    </Canvas>
  );
};

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/constants/theme';
import { OBJECT_HEIGHTS_MM, splitHeight, type HeightComparison } from '@/lib/backlog/height';
import { useTheme } from '@/lib/theme/use-theme';

import { OBJECT_DRAWING_HEIGHT, OBJECT_DRAWINGS } from './objects/drawings';

// Every length is in the units of the view box.
const VIEW_WIDTH = 350;
const VIEW_HEIGHT = 266;
const GROUND_Y = 228;
const MAX_HEIGHT = 180;
const RULER_X = 32;
const PILE_X = 50;
const PILE_WIDTH = 104;
const OBJECT_CENTER_X = 250;
const MAX_OBJECT_WIDTH = 156;
const LAYER_HEIGHT = 9;
const LAYER_OFFSETS = [0, 4, 1, 5, 2, -1, 3];
const TINTED_LAYER_INTERVAL = 4;
const MAX_WINDOW_HEIGHT_RATIO = 0.32;

/** Returns the drawn heights, on one scale that fits both the pile and the object. */
export function computeDrawnHeights({ heightMm, objectName }: HeightComparison) {
  const objectHeightMm = OBJECT_HEIGHTS_MM[objectName];
  const aspectRatio = OBJECT_DRAWINGS[objectName].width / OBJECT_DRAWING_HEIGHT;
  const unitsPerMm = Math.min(
    MAX_HEIGHT / Math.max(heightMm, objectHeightMm),
    MAX_OBJECT_WIDTH / (objectHeightMm * aspectRatio),
  );
  return { pileHeight: heightMm * unitsPerMm, objectHeight: objectHeightMm * unitsPerMm };
}

function PaperPile({ messageCount, height }: { messageCount: number; height: number }) {
  const { illustration } = useTheme();
  const layerCount = Math.min(messageCount, Math.ceil(height / LAYER_HEIGHT));
  const layerHeight = height / layerCount;

  return Array.from({ length: layerCount }, (_, index) => (
    <Rect
      key={index}
      x={PILE_X + (LAYER_OFFSETS[index % LAYER_OFFSETS.length] ?? 0)}
      y={GROUND_Y - (index + 1) * layerHeight}
      width={PILE_WIDTH}
      height={layerHeight}
      rx={2.5}
      fill={index % TINTED_LAYER_INTERVAL === 3 ? illustration.paperTint : illustration.paper}
      stroke={illustration.paperEdge}
      strokeWidth={1.4}
    />
  ));
}

type HeightDrawingProps = { messageCount: number; comparison: HeightComparison };

/** The printed messages beside an everyday object. Heights are to scale; the pile's width is not. */
export function HeightDrawing({ messageCount, comparison }: HeightDrawingProps) {
  const { t } = useTranslation('backlog');
  const { colors, illustration } = useTheme();
  const height = Math.min(VIEW_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const { pileHeight, objectHeight } = computeDrawnHeights(comparison);
  const { width, Drawing } = OBJECT_DRAWINGS[comparison.objectName];
  const scale = objectHeight / OBJECT_DRAWING_HEIGHT;
  const objectX = OBJECT_CENTER_X - (width * scale) / 2;
  const topY = GROUND_Y - pileHeight;
  const { value, unit } = splitHeight(comparison.heightMm);
  const heightText = t(`units.${unit}`, { value });

  return (
    <View accessible role="img" aria-label={t('result.drawingLabel', { height: heightText })}>
      <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Ellipse cx={175} cy={140} rx={174} ry={125} fill={colors.primaryTint} />
        <Path
          d={`M12 ${GROUND_Y}H338`}
          stroke={illustration.paperEdge}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <PaperPile messageCount={messageCount} height={pileHeight} />
        <Path
          d={`M${RULER_X - 4} ${topY}h8m-4 0V${GROUND_Y}m-4 0h8`}
          stroke={colors.link}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <SvgText
          x={PILE_X + PILE_WIDTH / 2}
          y={topY - 13}
          fill={colors.link}
          fontFamily={fonts.bold}
          fontSize={19}
          textAnchor="middle"
        >
          {heightText}
        </SvgText>
        <G transform={`translate(${objectX} ${GROUND_Y - objectHeight}) scale(${scale})`}>
          <Drawing colors={illustration} />
        </G>
      </Svg>
    </View>
  );
}

import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '@/core/math';
import { useLocale } from '@/store/hooks';
import { tokens } from '@/tokens';

interface MoonProps {
    /** Degrees: 0 is new moon and 180 is full moon. */
    elongation: number;
    isSouthernHemisphere: boolean;
}

const RADIUS = 20;
const DIAMETER = 2 * RADIUS;

export default function Moon({ elongation, isSouthernHemisphere }: MoonProps) {
    const { t } = useLocale();
    const phaseCosine = Math.cos(elongation * RADIANS_PER_DEGREE);
    const isWaxing = elongation < 180;
    const isGibbous = phaseCosine < 0;
    const isLitOnRight = isWaxing !== isSouthernHemisphere;
    const limb = `A ${RADIUS} ${RADIUS} 0 0 ${Number(isLitOnRight)} ${RADIUS} ${DIAMETER}`;
    const terminatorRadius = (Math.abs(phaseCosine) * RADIUS).toFixed(2);
    const terminator = `A ${terminatorRadius} ${RADIUS} 0 0 ${Number(isLitOnRight === isGibbous)} ${RADIUS} 0`;
    return (
        <View accessible role='img' aria-label={t('day.moon', { percent: Math.round(50 * (1 - phaseCosine)) })}>
            <Svg width={DIAMETER} height={DIAMETER}>
                <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={tokens.color.card} />
                <Path d={`M ${RADIUS} 0 ${limb} ${terminator} Z`} fill={tokens.color.text} />
            </Svg>
        </View>
    );
}

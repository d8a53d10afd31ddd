import { Circle, G, Path, Rect } from 'react-native-svg';
import Drawing, { OUTLINE } from '../../../components/Drawing';
import { COLORS, faded } from '../../../constants/colors';

/** A plant, and a phone that reaches it over a locked line. */
export default function RemoteDrawing() {
    return (
        <Drawing>
            <Path d="M2 218H348" stroke={OUTLINE} />
            <Path d="M22 150l4-66h16l4 56" fill={COLORS.card} stroke={OUTLINE} />
            <Path d="M10 218v-62l40-24v24l40-24v24l40-24v24h28v62Z" fill={COLORS.card} stroke={OUTLINE} />
            <G fill={faded(COLORS.running, 0.2)} stroke={COLORS.running}>
                <Rect x={26} y={176} width={20} height={16} rx={4} />
                <Rect x={58} y={176} width={20} height={16} rx={4} />
                <Rect x={90} y={176} width={20} height={16} rx={4} />
            </G>
            <Path d="M124 218v-36a6 6 0 0 1 6-6h8a6 6 0 0 1 6 6v36M144 156v-28" stroke={OUTLINE} />
            <Circle cx={144} cy={123} r={4} fill={COLORS.accentText} />

            <Path d="M144 110q2-42 22-60M214 34q18 0 34 8" stroke={COLORS.accentText} strokeDasharray="1 7" />
            <Circle cx={188} cy={36} r={20} fill={COLORS.accent} />
            <Path d="M183 34v-4a5 5 0 0 1 10 0v4" stroke={COLORS.onAccent} />
            <Rect x={180} y={34} width={16} height={12} rx={3} fill={COLORS.onAccent} />

            <Rect x={250} y={38} width={92} height={168} rx={20} fill={COLORS.card} stroke={COLORS.accent} />
            <Path d="M286 50h20" stroke={OUTLINE} />
            <Path d="M264 76h64M264 94h64M264 112h64" stroke={COLORS.softFill} />
            <Path d="M264 108l14-10 12 6 16-20 9 6 10-12" stroke={COLORS.accentText} />
            <Circle cx={325} cy={78} r={3.5} fill={COLORS.accentText} />
            <Rect x={264} y={134} width={64} height={8} rx={4} fill={COLORS.strongFill} />
            <Rect x={264} y={134} width={42} height={8} rx={4} fill={COLORS.running} />
            <Circle cx={272} cy={173} r={7} fill={faded(COLORS.running, 0.2)} stroke={COLORS.running} />
            <Rect x={290} y={162} width={38} height={22} rx={11} fill={COLORS.accent} />
            <Circle cx={317} cy={173} r={8} fill={COLORS.onAccent} />
        </Drawing>
    );
}

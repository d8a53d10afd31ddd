import { Circle, Path, Rect } from 'react-native-svg';
import Drawing, { OUTLINE } from '../../../components/Drawing';
import { COLORS, faded } from '../../../constants/colors';

/** A tank, a pump and a valve, wired to a panel. */
export default function PlantDrawing() {
    return (
        <Drawing>
            <Path d="M2 218H348M24 176V218M84 176V218M54 44V24a10 10 0 0 0-10-10H2" stroke={OUTLINE} />
            <Rect x={8} y={44} width={92} height={134} rx={20} fill={COLORS.card} stroke={OUTLINE} />
            <Path
                d="M16 98q19-10 38 0t38 0v59a13 13 0 0 1-13 13H29a13 13 0 0 1-13-13Z"
                fill={faded(COLORS.running, 0.2)}
            />
            <Path d="M16 98q19-10 38 0t38 0" stroke={COLORS.running} />

            <Path d="M101 150h11a10 10 0 0 1 10 10v14a10 10 0 0 0 10 10H348" stroke={COLORS.running} />
            <Path d="M166 202l-8 16M194 202l8 16" stroke={OUTLINE} />
            <Circle cx={180} cy={184} r={22} fill={COLORS.card} stroke={COLORS.running} />
            <Path d="M174 175l16 9-16 9Z" fill={COLORS.running} stroke={COLORS.running} />
            <Path d="M270 172l40 24v-24l-40 24ZM290 184v-20m-9 0h18" fill={COLORS.card} stroke={COLORS.running} />

            <Path d="M180 130v26M290 130v28" stroke={COLORS.accentText} strokeDasharray="1 7" />
            <Rect x={140} y={8} width={190} height={116} rx={18} fill={COLORS.card} stroke={COLORS.accent} />
            <Path d="M158 30H312M158 50H312M158 70H312" stroke={COLORS.softFill} />
            <Path d="M158 66l24-12 20 7 26-22 22 11 26-5 30-15" stroke={COLORS.accentText} />
            <Circle cx={306} cy={30} r={4} fill={COLORS.accentText} />
            <Rect x={158} y={94} width={100} height={8} rx={4} fill={COLORS.strongFill} />
            <Rect x={158} y={94} width={62} height={8} rx={4} fill={COLORS.running} />
            <Rect x={274} y={87} width={38} height={22} rx={11} fill={COLORS.accent} />
            <Circle cx={301} cy={98} r={8} fill={COLORS.onAccent} />
        </Drawing>
    );
}

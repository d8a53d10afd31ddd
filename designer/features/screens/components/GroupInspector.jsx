import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import FieldNote from '../../../components/FieldNote';
import SidePanel from '../../../components/SidePanel';
import { counted } from '../../../utils/words';
import { arrangeSelection } from '../services/elementCommands';
import { equallySized, spread } from '../utils/arrange';
import SelectionActions from './SelectionActions';

export default function GroupInspector({ count }) {
    const arrange = (how, along) => () => arrangeSelection((boxes) => how(boxes, along));
    return (
        <SidePanel title={counted(count, 'element')} actions={<SelectionActions />}>
            <FieldNote hint="Drag one to move them all. The tools above the screen line them up." />
            <h4 className="sectionLabel">Match the largest</h4>
            <Columns>
                <Button label="Width" onClick={arrange(equallySized, 'w')} />
                <Button label="Height" onClick={arrange(equallySized, 'h')} />
            </Columns>
            <h4 className="sectionLabel">Space evenly</h4>
            <Columns>
                <Button label="Across" disabled={count < 3} onClick={arrange(spread, 'x')} />
                <Button label="Down" disabled={count < 3} onClick={arrange(spread, 'y')} />
            </Columns>
        </SidePanel>
    );
}

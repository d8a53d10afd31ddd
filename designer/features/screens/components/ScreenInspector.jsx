import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Checkbox from '../../../components/Checkbox';
import Columns from '../../../components/Columns';
import DeleteButton from '../../../components/DeleteButton';
import Field from '../../../components/Field';
import FieldNote from '../../../components/FieldNote';
import IconButton from '../../../components/IconButton';
import NumberInput from '../../../components/NumberInput';
import SegmentedTabs from '../../../components/SegmentedTabs';
import SidePanel from '../../../components/SidePanel';
import { SCREEN_SIZES, sizeNamed } from '../../../constants/screenSizes';
import { edit } from '../../../services/projectStore';
import { checkScreen } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { withChanged } from '../../../utils/lists';
import { usesOfScreen } from '../../../utils/uses';
import { duplicateScreen, moveScreen } from '../services/screenCommands';
import { withoutScreen } from '../utils/screenEdits';

export default function ScreenInspector({ screen, project }) {
    const change = (changes) => edit((current) => withChanged(current, 'screens', screen.id, changes));
    const field = fieldsOf(screen, checkScreen(screen).faults, change);
    const index = project.screens.indexOf(screen);
    const isStart = project.startScreenId === screen.id;
    const size = SCREEN_SIZES.find(({ width, height }) => width === screen.width && height === screen.height);

    function handleSize(name) {
        const { width, height } = sizeNamed(name);
        change({ width, height });
    }

    return (
        <SidePanel
            title="Screen"
            actions={
                <>
                    <IconButton
                        icon={ArrowUp}
                        label="Move screen up"
                        disabled={index === 0}
                        onClick={() => moveScreen(index, index - 1)}
                    />
                    <IconButton
                        icon={ArrowDown}
                        label="Move screen down"
                        disabled={screen === project.screens.at(-1)}
                        onClick={() => moveScreen(index, index + 1)}
                    />
                    <IconButton icon={CopyPlus} label="Duplicate screen" onClick={() => duplicateScreen(screen)} />
                    <DeleteButton
                        what="screen"
                        name={screen.name}
                        disabled={project.screens.length === 1}
                        findUses={(current) => usesOfScreen(current, screen.id)}
                        onDelete={() => edit((current) => withoutScreen(current, screen.id))}
                    />
                </>
            }
        >
            <Field {...field('name')} />
            <Checkbox
                label="Start screen"
                hint="The app opens the project here."
                value={isStart}
                disabled={isStart}
                onChange={() => edit((current) => ({ ...current, startScreenId: screen.id }))}
            />
            <h4 className="sectionLabel">Size</h4>
            <SegmentedTabs label="Size" options={SCREEN_SIZES} value={size?.value} onChange={handleSize} />
            <Columns>
                <Field {...field('width')} control={NumberInput} />
                <Field {...field('height')} control={NumberInput} />
            </Columns>
            <FieldNote hint="The app scales a screen to each device. Where its controls would get too small, it shows them as a list." />
        </SidePanel>
    );
}

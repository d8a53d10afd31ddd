import { LIMITS } from '@lineside/core/project/schema.js';
import { useMemo, useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Dialog from '../../../components/Dialog';
import Field from '../../../components/Field';
import { nearestSize, SIZE_CHOICES, sizeNamed } from '../../../constants/screenSizes';
import useProject from '../../../hooks/useProject';
import { checkScreen, tagOf } from '../../../utils/checks';
import { counted, unusedName } from '../../../utils/words';
import { addScreens } from '../services/screenCommands';
import { screensFor } from '../utils/layOut';
import { isBlank, withScreensAdded } from '../utils/screenEdits';

const NO_TAGS = [];

/** Adds an empty screen, or with `tagIds` as many screens as an element for each tag takes. */
export default function NewScreenDialog({ tagIds = NO_TAGS, onClose }) {
    const project = useProject();
    const hasTags = tagIds.length > 0;
    const lastScreen = checkScreen(project.screens.at(-1)).value;
    const usualName = hasTags && isBlank(project) ? lastScreen.name : unusedName('Screen', project.screens);
    const [name, setName] = useState('');
    const [sizeName, setSizeName] = useState(nearestSize(lastScreen).value);
    const tags = useMemo(() => tagIds.map((id) => tagOf(project, id)), [project, tagIds]);
    const screens = screensFor(tags, name.trim() || usualName, sizeNamed(sizeName));
    const fits = withScreensAdded(project, screens).screens.length <= LIMITS.screens;

    function handleAdd() {
        onClose();
        addScreens(screens);
    }

    function handleKeyDown(event) {
        if (event.key === 'Enter' && fits) {
            // Or the key would also press the button that gets the focus back.
            event.preventDefault();
            handleAdd();
        }
    }

    return (
        <Dialog
            title={hasTags ? `Make a screen from ${counted(tags.length, 'tag')}` : 'Add a screen'}
            onClose={onClose}
            actions={
                <Button
                    label={hasTags ? `Make ${counted(screens.length, 'screen')}` : 'Add'}
                    variant="primary"
                    disabled={!fits}
                    onClick={handleAdd}
                />
            }
        >
            <Field label="Name" value={name} fallback={usualName} onChange={setName} onKeyDown={handleKeyDown} />
            <Choices label="Size" options={SIZE_CHOICES} value={sizeName} onChange={setSizeName} />
            {fits && tags.some(({ writable }) => writable) && (
                <Banner message="Writable tags become switches and inputs. Give each input its range, and mark what is critical." />
            )}
            {!fits && <Banner tone="warning" message={`A project has at most ${LIMITS.screens} screens.`} />}
        </Dialog>
    );
}

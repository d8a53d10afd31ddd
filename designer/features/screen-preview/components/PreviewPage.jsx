import { useState } from 'react';
import SegmentedTabs from '../../../components/SegmentedTabs';
import Select from '../../../components/Select';
import { nearestSize, SCREEN_SIZES, sizeNamed } from '../../../constants/screenSizes';
import { goTo } from '../../../services/viewStore';
import { namedChoices } from '../../../utils/lists';
import useOpenScreen from '../../screens/hooks/useOpenScreen';
import usePretendOperator from '../hooks/usePretendOperator';
import usePretendPlant from '../hooks/usePretendPlant';
import styles from './preview.module.css';
import PreviewDevice from './PreviewDevice';
import ValuesPanel from './ValuesPanel';
import WriteDialog from './WriteDialog';

export default function PreviewPage() {
    const { project, screen, drawn } = useOpenScreen();
    const bound = drawn.filter(({ tag }) => tag);
    const [sizeName, setSizeName] = useState(nearestSize(screen).value);
    const [quality, setQuality] = useState('good');
    const plant = usePretendPlant(bound);
    const operator = usePretendOperator(plant, quality);

    return (
        <>
            <section className={styles.stage}>
                <div className={styles.toolbar}>
                    <Select
                        label="Screen"
                        options={namedChoices(project.screens)}
                        value={screen.id}
                        onChange={(screenId) => goTo({ page: 'preview', screenId })}
                    />
                    <SegmentedTabs label="Device" options={SCREEN_SIZES} value={sizeName} onChange={setSizeName} />
                </div>
                <PreviewDevice
                    size={sizeNamed(sizeName)}
                    screen={screen}
                    drawn={drawn}
                    quality={quality}
                    plant={plant}
                    operator={operator}
                />
            </section>
            <ValuesPanel bound={bound} plant={plant} quality={quality} onQuality={setQuality} />
            {operator.asking && (
                <WriteDialog
                    drawn={operator.asking}
                    onNumber={plant.setValue}
                    onConfirm={operator.operate}
                    onClose={operator.stopAsking}
                />
            )}
        </>
    );
}

import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import Button from '../../../components/Button';
import { idsOf } from '../../../utils/lists';
import { counted } from '../../../utils/words';
import NewScreenDialog from '../../screens/components/NewScreenDialog';
import DeleteTagsButton from './DeleteTagsButton';
import styles from './tags.module.css';

export default function TickedTagsBar({ tags }) {
    const [isMaking, setIsMaking] = useState(false);
    const hasTags = tags.length > 0;
    return (
        <footer className={styles.bar}>
            <p className={hasTags ? undefined : 'secondary'}>
                {hasTags
                    ? `${counted(tags.length, 'tag')} selected`
                    : 'Tick the tags that belong on a screen. Shift ticks a range.'}
            </p>
            {hasTags && <DeleteTagsButton as={Button} what={counted(tags.length, 'tag')} tags={tags} />}
            <Button
                label="Make a screen from these tags"
                icon={WandSparkles}
                variant="primary"
                disabled={!hasTags}
                onClick={() => setIsMaking(true)}
            />
            {isMaking && <NewScreenDialog tagIds={idsOf(tags)} onClose={() => setIsMaking(false)} />}
        </footer>
    );
}

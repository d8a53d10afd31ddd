import { closestCenter, DndContext } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { memo, useState } from 'react';
import IconButton from '../../../components/IconButton';
import { nearestSize } from '../../../constants/screenSizes';
import useDragSensors from '../../../hooks/useDragSensors';
import { goTo } from '../../../services/viewStore';
import { checkScreen } from '../../../utils/checks';
import { moveScreen } from '../services/screenCommands';
import NewScreenDialog from './NewScreenDialog';
import styles from './ScreenList.module.css';

function reveal(row) {
    row?.scrollIntoView({ block: 'nearest' });
}

function ScreenRow({ screen, isOpen, isStart }) {
    const { setNodeRef, listeners, transform, transition } = useSortable({ id: screen.id });
    const Icon = nearestSize(screen).value === 'phone' ? Smartphone : Tablet;
    return (
        <li ref={setNodeRef} style={{ transform: transform && `translateY(${transform.y}px)`, transition }}>
            <button
                type="button"
                ref={isOpen ? reveal : null}
                aria-current={isOpen}
                className={styles.row}
                onClick={() => goTo({ page: 'screens', screenId: screen.id })}
                {...listeners}
            >
                <Icon size={16} />
                <span className="oneLine">{screen.name}</span>
                {isStart && <span className={styles.start}>Start</span>}
            </button>
        </li>
    );
}

/** The screens in the order of the app's tabs. Dragging a row changes it. */
export default memo(function ScreenList({ screens, openId, startId }) {
    const [isAdding, setIsAdding] = useState(false);

    function handleDragEnd({ active, over }) {
        if (over && over.id !== active.id) {
            moveScreen(active.data.current.sortable.index, over.data.current.sortable.index);
        }
    }

    return (
        <>
            <header className={styles.header}>
                <h3>Screens</h3>
                <IconButton icon={Plus} label="Add screen" onClick={() => setIsAdding(true)} />
            </header>
            <DndContext sensors={useDragSensors()} collisionDetection={closestCenter} onDragEnd={handleDragEnd}>
                <SortableContext items={screens} strategy={verticalListSortingStrategy}>
                    <ol aria-label="Screens" className={styles.list}>
                        {screens.map((screen) => (
                            <ScreenRow
                                key={screen.id}
                                screen={checkScreen(screen).value}
                                isOpen={screen.id === openId}
                                isStart={screen.id === startId}
                            />
                        ))}
                    </ol>
                </SortableContext>
            </DndContext>
            {isAdding && <NewScreenDialog onClose={() => setIsAdding(false)} />}
        </>
    );
});

import { useCombobox } from 'downshift';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import EmptyState from '../../../components/EmptyState';
import SearchBox from '../../../components/SearchBox';
import useProject from '../../../hooks/useProject';
import useVirtualRows from '../../../hooks/useVirtualRows';
import { asPartOf, edit } from '../../../services/projectStore';
import { withChanged } from '../../../utils/lists';
import { search } from '../../../utils/search';
import { pickerOrder } from '../utils/pickerOrder';
import { searchTextOf } from '../utils/tagText';
import TagOption from './TagOption';
import styles from './TagPicker.module.css';

const OPTION_HEIGHT = 52;

/** Lists every tag. One that `refusalOf(tag)` gives an error for cannot be chosen, and says why. */
export default function TagPicker({ value, refusalOf, isOptional = false, onChange, onClose }) {
    const project = useProject();
    const [query, setQuery] = useState('');
    const [refusedTag, setRefusedTag] = useState(null);
    const ordered = useMemo(() => pickerOrder(project, refusalOf), [project, refusalOf]);
    const tags = useMemo(
        () => search(ordered, query, (tag) => searchTextOf(tag, project.devices)),
        [ordered, project, query],
    );
    const { virtualizer, setScroller } = useVirtualRows(tags.length, OPTION_HEIGHT);

    function choose(tagId) {
        onClose();
        onChange(tagId);
    }

    function handleQuery(text) {
        setQuery(text);
        setRefusedTag(null);
        virtualizer.scrollToOffset(0);
    }

    function handleAllowWriting() {
        asPartOf(Symbol('binding'), () => {
            edit((current) => withChanged(current, 'tags', refusedTag.id, { writable: true }));
            choose(refusedTag.id);
        });
    }

    const { getInputProps, getMenuProps, getItemProps, highlightedIndex } = useCombobox({
        items: tags,
        isOpen: true,
        inputValue: query,
        selectedItem: null,
        defaultHighlightedIndex: 0,
        itemToString: (tag) => tag?.name ?? '',
        onSelectedItemChange: ({ selectedItem: tag }) => (refusalOf(tag) ? setRefusedTag(tag) : choose(tag.id)),
        onHighlightedIndexChange: ({ highlightedIndex: index, type }) => {
            if (index >= 0 && type !== useCombobox.stateChangeTypes.ItemMouseMove) {
                virtualizer.scrollToIndex(index);
            }
        },
        // Leaving the search box would otherwise choose whichever tag is lit.
        stateReducer: (state, { type, changes }) => (type === useCombobox.stateChangeTypes.InputBlur ? state : changes),
    });

    const inputProps = getInputProps({
        'aria-label': 'Search tags',
        onChange: (event) => handleQuery(event.target.value),
        onKeyDown: ({ key }) => key === 'Escape' && onClose(),
    });
    const refusal = refusedTag && refusalOf(refusedTag);

    return (
        <Dialog
            title="Choose a tag"
            width={640}
            onClose={onClose}
            actions={isOptional && value && <Button label="Use no tag" onClick={() => choose(undefined)} />}
        >
            <SearchBox label="Search by name, address, type or unit" inputProps={inputProps} />
            <div className={styles.results}>
                <div ref={setScroller} className={styles.scroller}>
                    <ul
                        {...getMenuProps({ 'aria-label': 'Tags' })}
                        className={styles.list}
                        style={{ height: virtualizer.getTotalSize() }}
                    >
                        {virtualizer.getVirtualItems().map(({ index, start }) => (
                            <TagOption
                                key={tags[index].id}
                                {...getItemProps({ item: tags[index], index })}
                                tag={tags[index]}
                                devices={project.devices}
                                refusal={refusalOf(tags[index])}
                                isLit={index === highlightedIndex}
                                isChosen={tags[index].id === value}
                                style={{ top: start, height: OPTION_HEIGHT }}
                            />
                        ))}
                    </ul>
                    {tags.length === 0 && (
                        <EmptyState icon={Tags} title="No such tag" hint="Add or import tags on the Tags page." />
                    )}
                </div>
                {refusal && (
                    <Banner tone="error" title="This tag cannot be used here" message={refusal.message}>
                        {refusal.code === 'tagReadOnly' && (
                            <Button label="Make it writable" onClick={handleAllowWriting} />
                        )}
                    </Banner>
                )}
            </div>
        </Dialog>
    );
}

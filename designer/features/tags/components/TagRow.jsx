import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { isNumeric } from '@lineside/core/project/dataTypes.js';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import Checkbox from '../../../components/Checkbox';
import IconButton from '../../../components/IconButton';
import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import TableRow from '../../../components/TableRow';
import TextInput from '../../../components/TextInput';
import { AREA_CHOICES, DATA_TYPE_CHOICES } from '../../../constants/choices';
import { edit } from '../../../services/projectStore';
import { checkTag } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { byId, namedChoices } from '../../../utils/lists';
import { withTagChanged } from '../utils/tagEdits';
import { wireOffsetText } from '../utils/tagText';
import DeleteTagsButton from './DeleteTagsButton';
import TagDetails from './TagDetails';
import styles from './tags.module.css';

const DETAIL_FIELDS = ['length', 'wordOrder', 'unitId', 'deviceId'];
const OVERRIDE_MARK = { 'data-overrides': true, title: 'More fields: it has its own word order or unit ID' };
const BLANK = <span />;

export default memo(function TagRow({ tag, devices, hasModbus, uses, isTicked, onTick }) {
    const device = byId(devices).get(tag.deviceId);
    const { value, faults } = checkTag(tag, device);
    const field = fieldsOf(tag, faults, (changes) => edit((project) => withTagChanged(project, tag, changes)), value);
    const isModbus = device?.protocol === 'modbus';
    const isScaled = isNumeric(value.dataType) || faults.scale || faults.offset || faults.unit;
    const overridesDevice = isModbus && (value.wordOrder !== undefined || value.unitId !== undefined);
    const hasStrayArea = !isModbus && Boolean(faults.area);

    const [isOpen, setIsOpen] = useState(false);
    const lacksLength = value.dataType === 'string' && Boolean(faults.address) && !value.length;
    if (!isOpen && (lacksLength || hasStrayArea || DETAIL_FIELDS.some((name) => faults[name]))) {
        setIsOpen(true);
    }

    return (
        <TableRow
            aria-label={value.name}
            isSelected={isTicked}
            faults={faults}
            details={
                isOpen && (
                    <TagDetails
                        field={field}
                        devices={devices}
                        isModbus={isModbus}
                        isText={value.dataType === 'string'}
                    />
                )
            }
        >
            <input
                type="checkbox"
                aria-label="Select"
                checked={isTicked}
                onChange={({ nativeEvent }) => onTick(tag.id, { isRange: nativeEvent.shiftKey })}
            />
            <TextInput {...field('name')} />
            {devices.length > 1 && <Select {...field('deviceId')} options={namedChoices(devices)} />}
            <TextInput {...field('address')} isMono />
            {hasModbus && (isModbus ? <Select {...field('area')} options={AREA_CHOICES} /> : BLANK)}
            {hasModbus && (
                <output aria-label="Wire offset" aria-live="off" className="oneLine mono secondary">
                    {isModbus && !faults.address && wireOffsetText(value)}
                </output>
            )}
            <Select {...field('dataType')} options={DATA_TYPE_CHOICES} />
            {isReadOnlyArea(tag.area) && !faults.writable ? (
                <span role="img" title="This area cannot be written" className={styles.locked}>
                    <Lock size={15} />
                </span>
            ) : (
                <Checkbox {...field('writable')} isBare />
            )}
            {isScaled ? <NumberInput {...field('scale')} /> : BLANK}
            {isScaled ? <NumberInput {...field('offset')} /> : BLANK}
            {isScaled ? <TextInput {...field('unit')} /> : BLANK}
            <span className="secondary">{uses && `${uses}×`}</span>
            <span className={styles.rowActions}>
                {(isModbus || value.dataType === 'string') && (
                    <IconButton
                        icon={SlidersHorizontal}
                        label="More fields"
                        aria-pressed={isOpen}
                        {...(overridesDevice && OVERRIDE_MARK)}
                        onClick={() => setIsOpen(!isOpen)}
                    />
                )}
                <DeleteTagsButton what="tag" name={value.name} tags={[tag]} />
            </span>
        </TableRow>
    );
});

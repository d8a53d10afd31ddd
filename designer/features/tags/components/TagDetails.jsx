import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import { WORD_ORDER_CHOICES } from '../../../constants/choices';
import { namedChoices } from '../../../utils/lists';
import styles from './tags.module.css';

const AS_DEVICE = 'As the device';
const WORD_ORDERS = [{ value: undefined, label: AS_DEVICE }, ...WORD_ORDER_CHOICES];
const NO_AREA = [{ value: 'other', label: 'Other' }];

function Detail({ control: Control, ...controlProps }) {
    return (
        <label className={styles.detail}>
            <span className="secondary">{controlProps.label}</span>
            <Control {...controlProps} />
        </label>
    );
}

/** The fields that few tags need, and any that has no column but is wrong in an opened file. */
export default function TagDetails({ field, devices, isModbus, isText }) {
    const isWrong = (name) => Boolean(field(name).error);
    return (
        <div className={styles.details}>
            {devices.length <= 1 && isWrong('deviceId') && (
                <Detail {...field('deviceId')} control={Select} options={namedChoices(devices)} />
            )}
            {!isModbus && isWrong('area') && <Detail {...field('area')} control={Select} options={NO_AREA} />}
            {(isText || isWrong('length')) && (
                <Detail {...field('length')} control={NumberInput} fallback="Characters" />
            )}
            {(isModbus || isWrong('wordOrder')) && (
                <Detail {...field('wordOrder')} control={Select} options={WORD_ORDERS} />
            )}
            {(isModbus || isWrong('unitId')) && (
                <Detail {...field('unitId')} control={NumberInput} fallback={AS_DEVICE} />
            )}
        </div>
    );
}

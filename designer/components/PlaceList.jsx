import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { goTo } from '../services/viewStore';
import styles from './PlaceList.module.css';

const MOST_LISTED = 100;

/** Places in the project, each with an optional `message`. A click calls `onLeave` and goes there. */
export default function PlaceList({ label, places, onLeave }) {
    function handleClick(place) {
        onLeave();
        goTo(place);
    }

    return (
        <ul aria-label={label} className={styles.list}>
            {places.slice(0, MOST_LISTED).map((place, index) => (
                <li key={index}>
                    <button type="button" className={styles.place} onClick={() => handleClick(place)}>
                        <span className={styles.words}>
                            <span className="oneLine">{place.title}</span>
                            {place.message && <span className={styles.message}>{place.message}</span>}
                        </span>
                        <ChevronRight size={16} />
                    </button>
                </li>
            ))}
            {places.length > MOST_LISTED && (
                <li className={styles.place}>and {(places.length - MOST_LISTED).toLocaleString('en')} more</li>
            )}
        </ul>
    );
}

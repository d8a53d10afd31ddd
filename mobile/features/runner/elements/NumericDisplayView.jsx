import Tile from './Tile';
import { numberValue } from './tileValues';

export default function NumericDisplayView({ view }) {
    return <Tile view={view} role="group" value={numberValue(view)} />;
}

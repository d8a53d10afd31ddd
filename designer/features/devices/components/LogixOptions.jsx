import Field from '../../../components/Field';
import ControllerField from './ControllerField';

export default function LogixOptions({ option, onChange }) {
    // An empty path is a path of its own, so the default must not show as its placeholder.
    const { value, fallback, ...path } = option('path');
    return (
        <>
            <ControllerField protocol="logix" option={option} onChange={onChange} />
            <Field
                {...path}
                value={value ?? fallback}
                isMono
                hint="1 for the backplane, then the controller’s slot: 1,0. A Micro800 has no path."
            />
        </>
    );
}

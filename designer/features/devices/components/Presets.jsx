import SegmentedTabs from '../../../components/SegmentedTabs';

/** Controllers by name, each with the options that reach it. The one that matches the device's options is lit. */
export default function Presets({ presets, option, onChange }) {
    const holds = ([name, wanted]) => (option(name).value ?? option(name).fallback) === wanted;
    const choices = Object.entries(presets).map(([label, value]) => ({ label, value }));
    const matching = Object.values(presets).find((options) => Object.entries(options).every(holds));
    return <SegmentedTabs label="Controller" options={choices} value={matching} onChange={onChange} />;
}

import ConnectionEditor from '../features/connections/components/editor/ConnectionEditor';

export default function ConnectionEditorRoute() {
    return <ConnectionEditor />;
}

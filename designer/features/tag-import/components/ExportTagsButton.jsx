import FileOutput from 'lucide-react-native/icons/file-output';
import Button from '../../../components/Button';
import useProject from '../../../hooks/useProject';
import { downloadFile } from '../../../services/files';
import { currentProject } from '../../../services/projectStore';
import { writeTagsCsv } from '../formats/lineside/writeTagsCsv.js';

function exportTags() {
    const project = currentProject();
    downloadFile({ name: `${project.name} tags.csv`.trim(), mimeType: 'text/csv', text: writeTagsCsv(project) });
}

export default function ExportTagsButton() {
    const hasTags = useProject(({ tags }) => tags.length > 0);
    return <Button label="Export CSV" icon={FileOutput} disabled={!hasTags} onClick={exportTags} />;
}

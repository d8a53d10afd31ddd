import useProject from '../../../hooks/useProject';
import useView from '../../../hooks/useView';
import { checkScreen } from '../../../utils/checks';
import { drawnElements } from '../utils/drawnElements';
import { screenOf } from '../utils/screenEdits';

/** The open screen as its `draft`, as the `screen` to draw, and as its `drawn` elements. */
export default function useOpenScreen() {
    const project = useProject();
    const draft = screenOf(project, useView('screenId'));
    return { project, draft, screen: checkScreen(draft).value, drawn: drawnElements(draft, project) };
}

import DeleteButton from '../../../components/DeleteButton';
import { edit } from '../../../services/projectStore';
import { idsOf, withRemoved } from '../../../utils/lists';
import { usesOfTags } from '../../../utils/uses';

export default function DeleteTagsButton({ tags, ...buttonProps }) {
    return (
        <DeleteButton
            findUses={(project) => usesOfTags(project, idsOf(tags))}
            onDelete={() => edit((project) => withRemoved(project, 'tags', idsOf(tags)))}
            {...buttonProps}
        />
    );
}

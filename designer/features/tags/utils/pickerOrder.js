import { checkTag } from '../../../utils/checks';
import { byId } from '../../../utils/lists';

/** The project's tags with those that suit first. `refusalOf(tag)` gives the error of one that does not. */
export function pickerOrder({ tags, devices }, refusalOf) {
    const suiting = [];
    const refused = [];
    // Making an error is slow, and tags that agree in these three fields get the same answer.
    const answers = new Map();
    for (const draft of tags) {
        const tag = checkTag(draft, byId(devices).get(draft.deviceId)).value;
        const sort = `${tag.dataType} ${tag.area} ${tag.writable}`;
        if (!answers.has(sort)) {
            answers.set(sort, refusalOf(tag) ? refused : suiting);
        }
        answers.get(sort).push(tag);
    }
    return suiting.concat(refused);
}

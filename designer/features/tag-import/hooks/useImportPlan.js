import { LIMITS } from '@lineside/core/project/schema.js';
import { useMemo, useState } from 'react';
import useProject from '../../../hooks/useProject';
import { counted } from '../../../utils/words';
import { takesDeviceWordOrder } from '../reading/typeChoices.js';
import { changesProject, matchEntries, planRows } from '../utils/planImport.js';
import { NEW_DEVICE, targetsOf } from '../utils/targets.js';

/** What must be settled before the import, or undefined. */
function obstacleOf({ project, targets, chosenRows }) {
    if (targets.some(({ choice }) => choice === undefined)) {
        return 'Choose the device that these tags belong to.';
    }
    if (
        targets.some(({ choice, needsWordOrder, wordOrder }) => choice === NEW_DEVICE && needsWordOrder && !wordOrder)
    ) {
        return 'Choose the new device’s word order.';
    }
    const excess = project.tags.length + chosenRows.filter(({ existing }) => !existing).length - LIMITS.tags;
    return excess > 0
        ? `A project holds ${counted(LIMITS.tags, 'tag')}. Untick ${counted(excess, 'row')} or more.`
        : undefined;
}

function withAll(choices, rows, value) {
    return new Map([...choices, ...rows.map(({ entry }) => [entry.key, value])]);
}

/** The preview of a list, and what a person chooses in it: devices, rows, and which tags are writable. */
export default function useImportPlan(list) {
    const project = useProject();
    const [deviceChoices, setDeviceChoices] = useState(new Map());
    const [writable, setWritable] = useState(new Map());
    const [ticks, setTicks] = useState(new Map());

    const bareTargets = useMemo(() => targetsOf(list, project, deviceChoices), [list, project, deviceChoices]);
    const matches = useMemo(() => matchEntries(list, project, bareTargets), [list, project, bareTargets]);
    const rows = useMemo(() => planRows(list, matches, writable), [list, matches, writable]);

    const isTicked = (row) => ticks.get(row.entry.key) ?? true;
    const chosenRows = rows.filter((row) => changesProject(row) && isTicked(row));
    const orderedSources = new Set(
        chosenRows.filter(({ entry }) => takesDeviceWordOrder(entry)).map(({ entry }) => entry.source),
    );
    const targets = bareTargets.map((target) => ({ ...target, needsWordOrder: orderedSources.has(target.source) }));

    return {
        rows,
        chosenRows,
        targets,
        obstacle: obstacleOf({ project, targets, chosenRows }),
        isTicked,
        tick: (someRows, value) => setTicks(withAll(ticks, someRows, value)),
        makeWritable: (someRows, value) => setWritable(withAll(writable, someRows, value)),
        chooseForSource: ({ key }, choice) =>
            setDeviceChoices(new Map(deviceChoices).set(key, { ...deviceChoices.get(key), ...choice })),
    };
}

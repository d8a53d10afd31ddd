// A closed app cannot translate, so the server words each push in the language that the phone registered.
const WORDING = {
    en: {
        criticals: (count) => (count === 1 ? '1 critical alarm' : `${count} critical alarms`),
        warnings: (count) => (count === 1 ? '1 warning' : `${count} warnings`),
        oneOfMany: ', including: ',
        repeat: 'Not yet acknowledged. ',
        unreachable: 'Gateway unreachable. Its alarms cannot reach you until it is back.',
        projectFailing:
            'The gateway cannot load its project, so it watches no alarms. Install the project again on its Manager page.',
        storageFailing: 'The gateway cannot save its alarms, so they cannot reach you. Check the disk of its PC.',
        back: 'The gateway is back. Its alarms reach you again.',
        test: 'Test notification. Notifications reach this phone.',
    },
    de: {
        criticals: (count) => (count === 1 ? '1 kritischer Alarm' : `${count} kritische Alarme`),
        warnings: (count) => (count === 1 ? '1 Warnung' : `${count} Warnungen`),
        oneOfMany: ', darunter: ',
        repeat: 'Noch nicht quittiert. ',
        unreachable: 'Gateway nicht erreichbar. Seine Alarme erreichen Sie erst, wenn es wieder verbunden ist.',
        projectFailing:
            'Das Gateway kann sein Projekt nicht laden und überwacht daher keine Alarme. Installieren Sie das Projekt auf seiner Manager-Seite erneut.',
        storageFailing:
            'Das Gateway kann seine Alarme nicht speichern, daher erreichen sie Sie nicht. Prüfen Sie die Festplatte seines PCs.',
        back: 'Das Gateway ist wieder bereit. Seine Alarme erreichen Sie wieder.',
        test: 'Testmitteilung. Mitteilungen erreichen dieses Gerät.',
    },
};

function describeAlarms({ criticals, warnings, text }, words) {
    const counts = [criticals > 0 && words.criticals(criticals), warnings > 0 && words.warnings(warnings)];
    const separator = criticals + warnings === 1 ? ': ' : words.oneOfMany;
    return counts.filter(Boolean).join(', ') + (text ? separator + text : '');
}

export function messageOf(push, { language, pushesAlarmTexts }) {
    const words = WORDING[language];
    const summary = pushesAlarmTexts ? push : { ...push, text: '' };
    switch (push.kind) {
        case 'alarms':
            return describeAlarms(summary, words);
        case 'repeat':
            return words.repeat + describeAlarms(summary, words);
        default:
            return words[push.kind];
    }
}

import { defineErrors } from '@lineside/core/errors.js';

export const probeError = defineErrors({
    fileUnreadable: 'The file cannot be read ({{reason}}). Check its path and permissions.',
    notAFile: 'This is not a file. Name a .lineside.json file from the designer.',
    tagUnknown: 'No tag is named “{{name}}”. Spell it as the project does.',
    tagAmbiguous: 'Several tags are named “{{name}}”, so nothing was written. Give them different names.',
});

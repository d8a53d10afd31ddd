import { zodResolver } from '@hookform/resolvers/zod';
import { errorOfIssue } from '@lineside/core/project/schemaIssues.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useErrorText from '../../../hooks/useErrorText';
import { formValuesOf, remoteSchema } from '../utils/remoteForm';

const WAY_IN_FIELDS = ['host', 'port', 'relayId'];

/** The form of a remote connection, filled from `connection`, or from a link's `suggestion` if that is null. */
export default function useRemoteForm(connection, suggestion) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    const error = (issue) => errorText(errorOfIssue(issue));
    const form = useForm({
        defaultValues: formValuesOf(connection, suggestion),
        resolver: (values, ...rest) => zodResolver(remoteSchema(values, t), { error })(values, ...rest),
    });

    /** Checks all but the name, which a test does not need. Returns the checked values, or null. */
    async function checkWayIn() {
        const isValid = await form.trigger(WAY_IN_FIELDS, { shouldFocus: true });
        const values = form.getValues();
        return isValid ? remoteSchema(values, t).omit({ name: true }).parse(values) : null;
    }

    return { form, checkWayIn };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { errorOfIssue } from '@lineside/core/project/schemaIssues.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import { ANONYMOUS } from '../services/deviceLogins';
import { directSchema, formValuesOf } from '../utils/directForm';

const WAY_IN_FIELDS = ['host', 'port', 'options', 'login'];

/** The form of a direct connection, filled from `connection` unless that is null. */
export default function useDirectForm(connection) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    const { deviceLogins } = useRuntime();
    const [isLoginUnreadable, setIsLoginUnreadable] = useState(false);

    async function loadLogin() {
        try {
            return connection?.protocol === 'opcua' ? await deviceLogins.load(connection.id) : ANONYMOUS;
        } catch {
            setIsLoginUnreadable(true);
            return ANONYMOUS;
        }
    }

    const form = useForm({
        defaultValues: async () => formValuesOf(connection, await loadLogin()),
        resolver(values, ...rest) {
            const resolve = zodResolver(directSchema(values, t), { error: (issue) => errorText(errorOfIssue(issue)) });
            return resolve(values, ...rest);
        },
    });

    /** Checks all but the name, which a test does not need. Returns the checked values, or null. */
    async function checkWayIn() {
        if (!(await form.trigger(WAY_IN_FIELDS, { shouldFocus: true }))) {
            return null;
        }
        const values = form.getValues();
        return directSchema(values, t).omit({ name: true, preset: true }).parse(values);
    }

    return { form, checkWayIn, isLoginUnreadable };
}

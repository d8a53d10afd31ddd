import { Redirect } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import DiscardGuard from '../../../../components/DiscardGuard';
import FormField from '../../../../components/FormField';
import Page from '../../../../components/Page';
import SubPageHeader from '../../../../components/SubPageHeader';
import useErrorText from '../../../../hooks/useErrorText';

/**
 * What the editor has in every mode, inside a `FormProvider`: the name, Test, Save, and the way on to Project Import
 * once `savedId` is set. `test` and `save` come from `useAction`, and `testResult` is `{ roundTripMs, error }` or null.
 */
export default function EditorPage({
    isNew,
    test,
    testResult,
    renderOutcome = (outcome) => <TestOutcome {...outcome} />,
    save,
    savedId,
    onUnsavedChange,
    children,
}) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    const { isDirty, isLoading } = useFormState();
    const outcome = test.error ? { error: test.error } : testResult;
    const hasUnsavedInput = isDirty && !savedId;

    useEffect(() => onUnsavedChange(hasUnsavedInput), [hasUnsavedInput, onUnsavedChange]);

    const footer = (
        <>
            {save.error && <Banner tone="error" title={t('editor.saveFailed')} message={errorText(save.error)} />}
            {outcome && renderOutcome(outcome)}
            <Columns>
                <Button
                    label={t(test.isBusy ? 'editor.testing' : 'editor.test')}
                    icon={Activity}
                    variant="secondary"
                    isBusy={test.isBusy}
                    disabled={isLoading || save.isBusy}
                    onPress={() => test.run()}
                />
                <Button
                    label={t('common:save')}
                    isBusy={save.isBusy}
                    disabled={isLoading || test.isBusy}
                    onPress={() => save.run()}
                />
            </Columns>
        </>
    );

    return (
        <Page header={<SubPageHeader title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')} />} footer={footer}>
            {!isLoading && (
                <>
                    <Card>
                        <FormField
                            name="name"
                            label={t('editor.name')}
                            hint={t('editor.nameHint')}
                            autoCapitalize="sentences"
                        />
                    </Card>
                    {children}
                </>
            )}
            <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
            {savedId && <Redirect href={`/project-import?connectionId=${savedId}`} />}
        </Page>
    );
}

function TestOutcome({ roundTripMs, error }) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    if (error) {
        return <Banner tone="error" title={t('editor.testFailed')} message={errorText(error)} />;
    }
    const milliseconds = Math.max(1, Math.round(roundTripMs));
    return <Banner tone="good" title={t('editor.testPassed')} message={t('editor.roundTrip', { milliseconds })} />;
}

import { parseFingerprint } from '@lineside/core/remote/fingerprint.js';
import { DEFAULT_GATEWAY_PORT } from '@lineside/core/remote/messages.js';
import { relayIdSchema } from '@lineside/core/remote/server/identifiers.js';
import * as z from 'zod';
import { fieldSchemas } from '../../connections/utils/fieldSchemas';

const linkText = z.string().max(253).catch('');

/** What a link, such as the Manager page's QR code, suggests. Anybody can make one, so it is only ever a suggestion. */
export const suggestionSchema = z.object({
    name: linkText,
    host: linkText,
    port: linkText,
    relayId: linkText,
    fingerprint: linkText.transform(parseFingerprint),
});

/** `certFingerprint` stays empty until a person has confirmed one. */
export function formValuesOf(connection, suggestion) {
    const { name, host, port, relayId } = connection ?? suggestion;
    const certFingerprint = connection?.certFingerprint ?? '';
    return { name, host, port: String(port || DEFAULT_GATEWAY_PORT), relayId: relayId ?? '', certFingerprint };
}

/** The form's rules for the ways that its `values` name. `t` is the `connections` wording. */
export function remoteSchema(values, t) {
    const { name, host, port } = fieldSchemas(t);
    const hasHost = values.host.trim() !== '';
    const hasRelay = values.relayId.trim() !== '';
    const noHost = z
        .string()
        .trim()
        .refine(() => hasRelay, t('remote:editor.noWay'));
    const relayId = z
        .string()
        .refine((text) => relayIdSchema.safeParse(text).success, t('remote:editor.relayIdInvalid'))
        .pipe(relayIdSchema);
    return z.object({
        name,
        host: hasHost ? host : noHost,
        port: hasHost ? port : port.catch(DEFAULT_GATEWAY_PORT),
        relayId: hasRelay ? relayId : z.transform(() => null),
        certFingerprint: z.string(),
    });
}

import useAccount from '../../account/hooks/useAccount';
import useConnections from '../../connections/hooks/useConnections';

/** The gateways that the signed-in person is a member of, and that this phone has no connection to. */
export default function useUnaddedGateways() {
    const added = useConnections().map(({ certFingerprint }) => certFingerprint);
    return useAccount().profile?.gateways.filter(({ fingerprint }) => !added.includes(fingerprint)) ?? [];
}

import SubPageHeader from '../../../components/SubPageHeader';
import useGoBack from '../../../hooks/useGoBack';
import StatusBadge from '../../connections/components/StatusBadge';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useLockedBackButton from '../../kiosk/hooks/useLockedBackButton';

/** The header of a page about one connection's alarms, which a locked panel can open too. */
export default function ConnectionHeader({ title, connection, children }) {
    const { state } = useLinkStatus(connection.id);
    useLockedBackButton(useGoBack());
    return (
        <SubPageHeader title={title} caption={connection.name}>
            <StatusBadge state={state} />
            {children}
        </SubPageHeader>
    );
}

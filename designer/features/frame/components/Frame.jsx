import Bell from 'lucide-react-native/icons/bell';
import Cpu from 'lucide-react-native/icons/cpu';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Play from 'lucide-react-native/icons/play';
import Tags from 'lucide-react-native/icons/tags';
import useView from '../../../hooks/useView';
import AlarmsPage from '../../alarms/components/AlarmsPage';
import AutosaveBanner from '../../autosave/components/AutosaveBanner';
import DevicesPage from '../../devices/components/DevicesPage';
import PreviewPage from '../../screen-preview/components/PreviewPage';
import ScreensPage from '../../screens/components/ScreensPage';
import StartPage from '../../start/components/StartPage';
import TagsPage from '../../tags/components/TagsPage';
import styles from './Frame.module.css';
import Rail from './Rail';
import TopBar from './TopBar';

const PAGES = {
    start: { title: 'Start', icon: House, Page: StartPage },
    devices: { title: 'Devices', icon: Cpu, Page: DevicesPage },
    tags: { title: 'Tags', icon: Tags, Page: TagsPage },
    screens: { title: 'Screens', icon: LayoutDashboard, Page: ScreensPage },
    alarms: { title: 'Alarms', icon: Bell, Page: AlarmsPage },
    preview: { title: 'Preview', icon: Play, Page: PreviewPage },
};

export default function Frame() {
    const { title, Page } = PAGES[useView('page')];
    return (
        <div className={styles.frame}>
            <TopBar />
            <div className={styles.notices}>
                <AutosaveBanner />
            </div>
            <div className={styles.body}>
                <Rail pages={PAGES} />
                <main aria-label={title} className={styles.page}>
                    <Page />
                </main>
            </div>
        </div>
    );
}

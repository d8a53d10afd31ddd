import { useLocalSearchParams } from 'expo-router';
import SignInScreen from '../features/account/components/SignInScreen';

export default function SignInRoute() {
    return <SignInScreen next={useLocalSearchParams().next} />;
}

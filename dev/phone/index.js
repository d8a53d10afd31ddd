import { registerRootComponent } from 'expo';
import DevelopmentBuild from './DevelopmentBuild';

registerRootComponent(DevelopmentBuild);

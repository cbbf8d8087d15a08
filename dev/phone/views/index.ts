import type {Views} from '../../../app/services/views';
import {Gradient} from './Gradient';
import {SafeAreaProvider} from './SafeAreaProvider';
import {Slider} from './Slider';
import {Text} from './Text';
import {WebPage} from './WebPage';

export const views: Views = {Gradient, SafeAreaProvider, Slider, Text, WebPage};

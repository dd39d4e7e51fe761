import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLanguage } from '../i18n/useLanguage';
import { ChecklistEditScreen } from '../screens/visits/ChecklistEditScreen';
import { LinkPersonScreen } from '../screens/people/LinkPersonScreen';
import { OpenIssuesScreen } from '../screens/projects/OpenIssuesScreen';
import { PersonEditScreen } from '../screens/people/PersonEditScreen';
import { PhotoMarkupScreen } from '../screens/photos/PhotoMarkupScreen';
import { PreparedByScreen } from '../screens/settings/PreparedByScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectEditScreen } from '../screens/projects/ProjectEditScreen';
import { renderRouteBoundary } from '../screens/recovery/errorBoundaries';
import { SignatureCaptureScreen } from '../screens/signatures/SignatureCaptureScreen';
import { VisitDetailScreen } from '../screens/visits/VisitDetailScreen';
import { VisitTypeEditScreen } from '../screens/visitTypes/VisitTypeEditScreen';
import { VisitTypesScreen } from '../screens/visitTypes/VisitTypesScreen';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { useReducedMotion } from '../theme/useReducedMotion';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** A stroke that starts at the edge of the screen must not swipe back. */
const DRAWING_OPTIONS = { gestureEnabled: false };

export function AppNavigator() {
  const { direction } = useLanguage();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderRouteBoundary}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProjectEdit" component={ProjectEditScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="OpenIssues" component={OpenIssuesScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="ChecklistEdit" component={ChecklistEditScreen} />
        <Stack.Screen name="VisitTypes" component={VisitTypesScreen} />
        <Stack.Screen name="VisitTypeEdit" component={VisitTypeEditScreen} />
        <Stack.Screen
          name="PhotoMarkup"
          component={PhotoMarkupScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen
          name="SignatureCapture"
          component={SignatureCaptureScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
        <Stack.Screen name="LinkPerson" component={LinkPersonScreen} />
        <Stack.Screen name="PreparedBy" component={PreparedByScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

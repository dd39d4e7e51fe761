export type TabParams = {
  /** `stale` selects the "Needs a visit" filter. */
  Projects: { filter?: 'stale' } | undefined;
  People: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs:
    | { screen: 'Projects'; params?: TabParams['Projects'] }
    | { screen: 'People' | 'Settings' }
    | undefined;
  /** Without `projectId`, it creates a project. */
  ProjectEdit: { projectId?: string };
  ProjectDetail: { projectId: string };
  OpenIssues: { projectId: string };
  LinkPerson: { projectId: string };
  VisitDetail: { visitId: string };
  ChecklistEdit: { visitId: string };
  PhotoMarkup: { photoId: string };
  SignatureCapture: { visitId: string };
  /** Without `personId`, it creates a person, and links them to `projectId` when that is given. */
  PersonEdit: {
    personId?: string;
    projectId?: string;
    /** The search and the kind filter from which a new person's form starts. */
    searchText?: string;
    kind?: 'client' | 'contractor' | 'other';
  };
  VisitTypes: undefined;
  /** Without `visitTypeId`, it creates a type, and starts a visit of it in `projectId` when that is given. */
  VisitTypeEdit: {
    visitTypeId?: string;
    projectId?: string;
    carriesOverIssues?: boolean;
  };
  PreparedBy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** The props of the stack screen `Name`. It navigates through `useNavigation()`. */
export interface ScreenProps<Name extends keyof StackParams> {
  route: { params: StackParams[Name] };
}

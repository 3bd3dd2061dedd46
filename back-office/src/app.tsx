import type { ReactElement } from 'react';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { features } from './features.ts';
import { queryClient } from './platform/api.ts';
import { createAuthProvider } from './platform/auth-provider.ts';
import { dataProvider } from './platform/data-provider.ts';
import { createI18nProvider } from './platform/i18n-provider.ts';
import { preferenceStore } from './platform/preference-store.ts';
import { EnrolmentPage } from './shell/enrolment-page.tsx';
import { AccessDeniedPage, HomeRedirect, NotFoundPage, RoleGuard } from './shell/guards.tsx';
import { Layout } from './shell/layout.tsx';
import { SignInPage } from './shell/sign-in-page.tsx';
import { LoadingState } from './ui/query-state.tsx';
import { applyMotionPreference } from './ui/reduced-motion.ts';
import { createThemeOptions } from './ui/theme.ts';

const resources = features.flatMap((feature) => feature.resources ?? []);
const routes = features.flatMap((feature) => feature.routes ?? []);
const authProvider = createAuthProvider(resources);
const i18nProvider = createI18nProvider(features.flatMap((feature) => feature.strings ?? []));
const lightTheme = applyMotionPreference(createThemeOptions('light'));
const darkTheme = applyMotionPreference(createThemeOptions('dark'));

export function App(): ReactElement {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={preferenceStore}
      theme={lightTheme}
      darkTheme={darkTheme}
      layout={Layout}
      loginPage={SignInPage}
      dashboard={HomeRedirect}
      loading={LoadingState}
      catchAll={NotFoundPage}
      accessDenied={AccessDeniedPage}
      requireAuth
      disableTelemetry
    >
      {resources.map(({ roles, ...resource }) => (
        <Resource key={resource.name} {...resource} />
      ))}
      <CustomRoutes>
        {routes.map(({ path, element, roles }) => (
          <Route key={path} path={path} element={<RoleGuard roles={roles}>{element}</RoleGuard>} />
        ))}
      </CustomRoutes>
      <CustomRoutes noLayout>
        <Route path="/enrol/:enrolmentToken" element={<EnrolmentPage />} />
      </CustomRoutes>
    </Admin>
  );
}

import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import type { Query } from "@/hooks/useLiveQuery";
import { Button } from "../ui/Button";
import { FailurePlacard, Placard } from "../ui/Placard";
import { FullScreen, ScrollBody } from "../ui/Screen";
import { SubHeader } from "./Headers";

function BarePage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <FullScreen>
      <SubHeader title={title} />
      <ScrollBody>{children}</ScrollBody>
    </FullScreen>
  );
}

export function NotFound({ text }: { text: string }): ReactNode {
  return (
    <BarePage title="Not found">
      <Placard icon="compass-outline" text={text}>
        <Button label="Go to Home" icon="home-outline" onPress={() => router.dismissTo("/")} />
      </Placard>
    </BarePage>
  );
}

interface Props {
  title: string;
  query: Query<unknown>;
  notFoundText: string;
}

/** What a screen shows while its subject is loading, unreadable or gone. */
export function MissingSubject({ title, query, notFoundText }: Props): ReactNode {
  const { error, isLoading, retry } = query;
  if (!error && !isLoading) return <NotFound text={notFoundText} />;
  return (
    <BarePage title={title}>
      {error ? <FailurePlacard message={error} retry={retry} /> : null}
    </BarePage>
  );
}

import type { ReactNode } from "react";
import { SignIn } from "@/components/signIn/SignIn";
import { readSignInLink } from "@/components/signIn/signInLink";
import { useExactParams } from "@/hooks/useExactParams";

export default function SignInRoute(): ReactNode {
  return <SignIn link={readSignInLink(useExactParams())} />;
}

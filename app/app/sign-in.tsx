import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SignIn } from "@/components/signIn/SignIn";
import { readSignInLink } from "@/components/signIn/signInLink";
import type { SignInParams } from "@/components/signIn/signInLink";

export default function SignInRoute(): ReactNode {
  return <SignIn link={readSignInLink(useLocalSearchParams<SignInParams>())} />;
}

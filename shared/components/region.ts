import { Platform, type ViewProps } from "react-native";

/** Names a container on the web alone: TalkBack would read the name in place of the text inside. */
export function region(name: string | undefined): Pick<ViewProps, "role" | "aria-label"> {
  return Platform.OS === "web" && name ? { role: "region", "aria-label": name } : {};
}

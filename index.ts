import { registerRootComponent } from "expo";

import { DeviceRoot } from "@/app/device-root";

registerRootComponent(DeviceRoot);

import "./global.css";

import { registerRootComponent } from "expo";

import { App } from "@/components/root/App";

registerRootComponent(App);

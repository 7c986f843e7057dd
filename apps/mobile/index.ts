import "./global.css";

import { registerRootComponent } from "expo";

import { App } from "@/components/root/App";
import { listenForFixes } from "@/store/recording/phoneRecorder";
import { startStore } from "@/store/store";

listenForFixes(startStore);
registerRootComponent(App);

import { render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "@/context/theme";
import { videoPlayer } from "@/testing/standIns/media";
import { VideoPlayer } from "./Players";
import { WidePicture } from "./WidePicture";

test("a video that the phone can't decode says so", async () => {
  videoPlayer.status = "error";
  await render(<VideoPlayer uri="file:///clip.webm" />, { wrapper: ThemeProvider });
  expect(await screen.findByText(/can't be played here/)).toBeVisible();
});

test("a member's picture can be reached by a screen reader, and isn't cached on disk", async () => {
  const picture = <WidePicture sources={["file:///tram.jpg"]} label="Tram 28" />;
  await render(picture, { wrapper: ThemeProvider });
  expect((await screen.findByLabelText("Tram 28")).props).toMatchObject({
    accessible: true,
    cachePolicy: "memory",
  });
});

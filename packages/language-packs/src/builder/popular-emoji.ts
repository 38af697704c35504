/** Widely used emoji, roughly most popular first. The order is a model-written estimate. */
export const POPULAR_EMOJI: readonly string[] = `
  😂 ❤️ 👍 😭 🙏 😘 🥰 😍 😊 🎉 🤣 😁 💕 🥺 😅 🔥 🤦 🤷 🙄 😆 🤗 😉 🎂 🤔 👏 🙂 😳 🥳 😎 👌 😔 💪 ✨ 💖 👀 😋
  😏 😢 💯 🌹 🎈 😃 😡 💐 😜 🙈 🤞 😄 🙌 🤪 😀 💋 💀 💔 😌 🤩 🙃 😬 😱 😴 🤭 😐 😒 😇 🌸 😈 🎶 ✌️ 😞 ☀️ 💰 😚
  👑 🎁 💥 🙋 😤 👋 🤝 😠 🌟 ⭐ ✅ 🌈 🤒 🤢 🥵 🥶 😷 🤫 🥱 👎 💃 🏃 ☕ 🍺 🍻 🍷 🥂 🍕 🍔 🍰 🍫 🍦 🍎 🍞 🍽️ 🐶 🐱
  🐻 🐟 🐦 🐴 🐷 🐮 🐰 🌙 🌧️ ❄️ ⚡ 🌊 💧 🌳 🌍 🏠 🏫 🏥 🏖️ 🚗 🚌 🚆 ✈️ 🚲 🚀 ⚽ 🏀 🏆 🎮 🎵 🎬 📷 📱 📞 💻 📚 ✉️
  💼 💡 🔑 ⏰ 🛏️ 🛒 🎄 🎃 👶 👦 👧 👨 👩 👪 ❌ ⚠️ ❓ 💩 👻`
  .trim()
  .split(/\s+/);

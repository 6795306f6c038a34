<section id="work">
  <h2>Recent work</h2>
  <ul class="work">
    {% for item in media %}
    {% set size = {"width": item.width, "height": item.height} %}
    <li>
      {% if item.is_video %}
      <video src="{{ item.url }}" poster="{{ item.thumbnail_url }}" aria-label="Video {{ loop.index }}" controls playsinline preload="none"></video>
      {% else %}
      <button popovertarget="photo-{{ loop.index }}">
        <img src="{{ item.thumbnail_url }}" {{ size | xmlattr }} alt="Enlarge photo {{ loop.index }}" loading="lazy">
      </button>
      <div id="photo-{{ loop.index }}" class="lightbox" popover>
        <img src="{{ item.url }}" alt="Photo {{ loop.index }} by {{ branding.business_name }}" loading="lazy">
        <button class="button" popovertarget="photo-{{ loop.index }}" popovertargetaction="hide">Close</button>
      </div>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
